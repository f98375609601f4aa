export interface BuildSettings {
  /** The backend's HTTPS URL, without a trailing slash. */
  apiUrl: string;
  googleWebClientId?: string;
  googleIosClientId?: string;
  appleServiceId?: string;
  appleRedirectUri?: string;
}

const API_URL_PATTERN = /^https:\/\/[^\s/?#]+[^\s?#]*$/;

/** Validates the contents of buildSettings.json, in which an empty string means unset. */
export function parseBuildSettings(values: Required<BuildSettings>): BuildSettings {
  if (!API_URL_PATTERN.test(values.apiUrl)) {
    throw new Error(
      `apiUrl in buildSettings.json must be an https:// URL, received "${values.apiUrl}"`,
    );
  }
  return {
    apiUrl: values.apiUrl.replace(/\/+$/, ''),
    googleWebClientId: values.googleWebClientId || undefined,
    googleIosClientId: values.googleIosClientId || undefined,
    appleServiceId: values.appleServiceId || undefined,
    appleRedirectUri: values.appleRedirectUri || undefined,
  };
}
