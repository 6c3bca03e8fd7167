/** Works a value out once for each record, which an edit replaces with a new object. */
export function perRecord<Source extends object, Value>(compute: (record: Source) => Value) {
  const known = new WeakMap<Source, Value>();
  return (record: Source) => {
    if (!known.has(record)) known.set(record, compute(record));
    return known.get(record)!;
  };
}

/** Keeps the last result for as long as the arguments stay the same. A failure is not kept. */
export function keepingLast<Args extends unknown[], Value>(
  compute: (...args: Args) => Promise<Value>,
) {
  let last: { args: Args; value: Promise<Value> } | undefined;
  return (...args: Args) => {
    if (last?.args.every((arg, at) => arg === args[at])) return last.value;
    const value = compute(...args);
    last = { args, value };
    value.catch(() => (last = undefined));
    return value;
  };
}
