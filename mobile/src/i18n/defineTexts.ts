type SameKeys<Texts> = {
  [Key in keyof Texts]: Texts[Key] extends string ? string : SameKeys<Texts[Key]>;
};

/** One feature's texts. The compiler refuses a text that only one language has. */
export const defineTexts = <Texts>(texts: { en: Texts; es: SameKeys<NoInfer<Texts>> }) => texts;
