// On phones the expo-font plugin builds Inter into the app.
export function loadFonts(): void {}
