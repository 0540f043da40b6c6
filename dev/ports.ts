/** Not Flask's default of 5000, which macOS uses for AirPlay. */
export const DEV_API_PORT = 5001;
