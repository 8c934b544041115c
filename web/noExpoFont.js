// Stands in for expo-font, which the icon library imports and a browser does not need.
export {}
