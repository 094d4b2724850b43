/** Text limits count characters as people see them, see `countCharacters`. */
export const LIMITS = {
  listName: 60,
  name: 120,
  /** Brand, size, colour and category. */
  detail: 120,
  note: 2000,
  link: 8192,
  /** What a field takes in at all, in UTF-16 units. Far past every limit, and quick to store. */
  typed: 40_000,
  quantity: 999,
  price: 999_999_999_999.99,
} as const;
