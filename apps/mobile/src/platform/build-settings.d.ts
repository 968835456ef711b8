declare namespace NodeJS {
  interface ProcessEnv {
    /** Where phones find the server. The web build uses its own origin. */
    EXPO_PUBLIC_SERVER_URL?: string;
    /** The iOS bundle identifier and Android package name. */
    APP_ID?: string;
    /** With GOOGLE_SERVICES_FILE for Android, turns on push notifications. */
    EXPO_PROJECT_ID?: string;
    GOOGLE_SERVICES_FILE?: string;
  }
}
