/** Build configuration, inlined by react-native-dotenv. */
declare module '@env' {
  export const API_BASE_URL: string;
}
