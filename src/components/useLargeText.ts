import { useWindowDimensions } from 'react-native';

/** Whether the phone's text size leaves too little room for words to share a row. */
export const useLargeText = () => useWindowDimensions().fontScale > 1.25;
