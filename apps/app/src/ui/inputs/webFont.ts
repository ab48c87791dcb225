/** What React Native for Web gives its own text; the browser's controls do not inherit it. */
export const fontFamily = '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';
