export interface ModelRule {
  model: string;
  /** Matches the vehicle descriptor, which is VIN positions 4 to 8. */
  descriptor: RegExp;
  /** Inclusive bounds on the model year, for a code that the manufacturer has reused. */
  firstYear?: number;
  lastYear?: number;
}

export interface Manufacturer {
  make: string;
  /** World manufacturer identifiers, which are VIN positions 1 to 3. */
  wmis: string[];
  /** The first matching rule names the model. */
  models?: ModelRule[];
}
