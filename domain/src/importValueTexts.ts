/** What can be wrong with a cell of a catalogue sheet, in English and then Spanish. */
export const VALUE_PROBLEMS = {
  required: ["A value is needed here.", "Aquí hace falta un valor."],
  too_long: ["The limit is {limit} characters.", "El límite es de {limit} caracteres."],
  too_many_items: ["The limit is {limit} items.", "El límite es de {limit} elementos."],
  garbled_text: [
    "“{value}” has damaged letters. Type it again and save as CSV UTF-8 or xlsx.",
    "“{value}” tiene letras dañadas. Escríbelo de nuevo y guarda como CSV UTF-8 o xlsx.",
  ],
  formula_error: [
    "The cell holds a spreadsheet error or a formula without a result.",
    "La celda tiene un error de la hoja de cálculo o una fórmula sin resultado.",
  ],
  invalid_id: [
    "“{value}” is no id. Use up to {limit} unaccented letters, digits, “-”, “_” and “.”.",
    "“{value}” no es un id. Usa hasta {limit} letras sin acento, dígitos, “-”, “_” y “.”.",
  ],
  not_a_number: ["“{value}” is not a number.", "“{value}” no es un número."],
  not_an_order: [
    "“{value}” is not a whole number from 0 to {max}.",
    "“{value}” no es un número entero de 0 a {max}.",
  ],
  shortened_number: [
    "The spreadsheet has shortened this number to “{value}”. Type it again in full.",
    "La hoja de cálculo abrevió este número a “{value}”. Escríbelo de nuevo completo.",
  ],
  required_for_new: [
    "“{key}” is new, so it needs a value for “{name}”.",
    "“{key}” es nuevo y necesita un valor en “{name}”.",
  ],
  ambiguous_name: [
    "Several records are called “{value}”. Write the id.",
    "Varios registros se llaman “{value}”. Escribe el id.",
  ],
  not_yes_or_no: ["“{value}” is neither yes nor no.", "“{value}” no es sí ni no."],
  not_a_date: [
    "“{value}” is not a date. Write 2027-03-21 or 21/03/2027.",
    "“{value}” no es una fecha. Escribe 2027-03-21 o 21/03/2027.",
  ],
  month_first_date: [
    "“{value}” has the month first. Write every date as 2027-03-21 or 21/03/2027.",
    "“{value}” lleva el mes primero. Escribe todas las fechas como 2027-03-21 o 21/03/2027.",
  ],
  ambiguous_dates: [
    "Dates such as “{value}” look month-first. Write them as 2027-03-21.",
    "Las fechas como “{value}” parecen llevar el mes primero. Escríbelas como 2027-03-21.",
  ],
  not_weekdays: [
    "“{value}” names no weekdays. Write fri,sat or mon-thu.",
    "“{value}” no son días de la semana. Escribe vie,sáb o lun-jue.",
  ],
  not_hours: [
    "“{value}” is not a day's hours. Write 24h or 20:00-04:00, with two different times.",
    "“{value}” no es un horario. Escribe 24h o 20:00-04:00, con dos horas distintas.",
  ],
  not_a_stay: [
    "“{value}” is not a stay. Write whole hours from {min} to {max}.",
    "“{value}” no es una estancia. Escribe horas enteras de {min} a {max}.",
  ],
  stay_labels_mismatch: [
    "Give one label for each stay, in the same order.",
    "Escribe una etiqueta por estancia, en el mismo orden.",
  ],
  not_an_amount: [
    "“{value}” is not an amount in pesos and centavos.",
    "“{value}” no es una cantidad en pesos y centavos.",
  ],
  ambiguous_amount: [
    "In “{value}” the dot may mark thousands or decimals. Write 1250 or 1,250.00.",
    "En “{value}” el punto puede separar miles o decimales. Escribe 1250 o 1,250.00.",
  ],
  negative_price: ["The price “{value}” is negative.", "El precio “{value}” es negativo."],
  price_out_of_range: [
    "The price “{value}” is not between {min} and {max}.",
    "El precio “{value}” no está entre {min} y {max}.",
  ],
  not_pesos: ["Prices are in MXN, not “{value}”.", "Los precios van en MXN, no en “{value}”."],
  range_backwards: ["The range ends before it starts.", "El rango termina antes de empezar."],
  range_too_long: [
    "A range holds at most {limit} days.",
    "Un rango abarca como máximo {limit} días.",
  ],
  range_empty: [
    "No day of the range falls on those weekdays.",
    "Ningún día del rango cae en esos días de la semana.",
  ],
  coordinates_swapped: [
    "Latitude and longitude are swapped ({lat}, {lon}).",
    "La latitud y la longitud están invertidas ({lat}, {lon}).",
  ],
  longitude_sign: [
    "The longitude {lon} lacks its minus sign.",
    "A la longitud {lon} le falta el signo menos.",
  ],
  outside_metro_area: [
    "{lat}, {lon} is outside the metropolitan area.",
    "{lat}, {lon} queda fuera del área metropolitana.",
  ],
  unknown_zone: [
    "“{value}” is not a zone: centre, south, north, east or west.",
    "“{value}” no es una zona: centro, sur, norte, oriente o poniente.",
  ],
  unknown_kind: [
    "“{value}” is not a kind of desire: mood, zone or attraction.",
    "“{value}” no es un tipo de deseo: ocasión, zona o atracción.",
  ],
  unknown_desire: ["“{value}” is not a known desire.", "“{value}” no es un deseo conocido."],
  wrong_desire_kind: [
    "“{value}” is a desire of another kind.",
    "“{value}” es un deseo de otro tipo.",
  ],
  fixed_desire: [
    "Zones are fixed, and a desire keeps its kind.",
    "Las zonas son fijas y un deseo conserva su tipo.",
  ],
  unknown_venue: ["There is no venue “{value}”.", "No existe el hotel “{value}”."],
  unknown_room: ["There is no room “{value}”.", "No existe la habitación “{value}”."],
  stay_not_offered: [
    "The room “{room}” offers no stay of {hours} h.",
    "La habitación “{room}” no ofrece estancia de {hours} h.",
  ],
  conflict: [
    "“{key}” has another value in {sheet}, row {row}.",
    "“{key}” tiene otro valor en {sheet}, fila {row}.",
  ],
  photo_missing: [
    "The photo “{value}” is not among the files.",
    "La foto “{value}” no está entre los archivos.",
  ],
  photo_ambiguous: [
    "Several different files are called “{value}”.",
    "Hay varios archivos distintos llamados “{value}”.",
  ],
  photo_is_url: [
    "“{value}” is a web address. Give photos as files.",
    "“{value}” es una dirección web. Entrega las fotos como archivos.",
  ],
  photo_too_large: [
    "The photo “{value}” is larger than 20 MB.",
    "La foto “{value}” pesa más de 20 MB.",
  ],
  photo_too_many_pixels: [
    "The photo “{value}” has more than 50 megapixels.",
    "La foto “{value}” tiene más de 50 megapíxeles.",
  ],
  photo_heic: [
    "“{value}” is a HEIC photo. Save it as JPEG first.",
    "“{value}” es una foto HEIC. Guárdala antes como JPEG.",
  ],
  photo_damaged: [
    "The photo “{value}” is damaged or incomplete.",
    "La foto “{value}” está dañada o incompleta.",
  ],
  photo_not_an_image: [
    "“{value}” is not a JPEG, PNG, WebP, AVIF, GIF or TIFF image.",
    "“{value}” no es una imagen JPEG, PNG, WebP, AVIF, GIF o TIFF.",
  ],
} as const;
