import { screen } from '@testing-library/react-native';

// FlashList recycles its cells, so their order in the tree is not their order on screen.
const rowIndexOf = (element) => element.props.index ?? rowIndexOf(element.parent);

/** What follows `prefix` in the `testID` of each row that is drawn, from the top down. */
export const listedIds = (prefix: string): string[] =>
  screen
    .queryAllByTestId(new RegExp(`^${prefix}`))
    .sort((a, b) => rowIndexOf(a) - rowIndexOf(b))
    .map((row) => row.props.testID.slice(prefix.length));
