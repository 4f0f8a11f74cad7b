// Numbers as a column's bytes: 32-bit integers if all of them fit, else 64-bit floats, and then one
// byte with that size. They are little-endian, as the machines are that Node serves on.

export type Numbers = Int32Array | Float64Array;

export function packNumbers(numbers: Numbers) {
  const narrow = numbers.every((value) => (value | 0) === value)
    ? new Int32Array(numbers)
    : numbers;
  const bytes = new Uint8Array(narrow.buffer, narrow.byteOffset, narrow.byteLength);
  return Buffer.concat([bytes, Uint8Array.of(narrow.BYTES_PER_ELEMENT)]);
}

export function unpackNumbers(packed: Buffer): Numbers {
  // A driver's bytes may start anywhere in a shared buffer, and a typed array may not.
  const { buffer, byteOffset } = packed.byteOffset % 8 === 0 ? packed : new Uint8Array(packed);
  const size = packed.at(-1) ?? 8;
  const length = (packed.length - 1) / size;
  return size === 8
    ? new Float64Array(buffer, byteOffset, length)
    : new Int32Array(buffer, byteOffset, length);
}
