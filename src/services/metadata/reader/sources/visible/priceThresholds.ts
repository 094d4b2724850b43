/** The tests have a page on either side of each. */
export const PRICE_THRESHOLDS = {
  /** How many runs of text before and after the name are looked at. */
  runsBefore: 80,
  runsAfter: 200,
  /** The weight that an amount needs to be taken as the price. */
  enough: -3.5,
  /** The weight at which it overrules a stated price that the page shows nowhere. */
  sure: 0,
  /** An amount whose weight is this close to the best one's is its alternative. */
  alternativeWithin: 1.5,
  /** Two amounts at most this many runs apart are shown side by side. */
  sideBySide: 4,
  /** A lower amount is a reduced price only if it is at least this part of the higher. */
  deepestCut: 0.25,
};
