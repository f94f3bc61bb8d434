import { z } from "zod";

const httpsUrlSchema = z.url({ protocol: /^https$/ });

const releaseSettingsSchema = z.object({
  EXPO_PUBLIC_API_URL: httpsUrlSchema.transform((url) => url.replace(/\/$/, "")),
  EXPO_PUBLIC_OIDC_ISSUER: httpsUrlSchema,
  EXPO_PUBLIC_OIDC_CLIENT_ID: z.string().min(1),
  EXPO_PUBLIC_PRIVACY_POLICY_URL: httpsUrlSchema,
  EXPO_PUBLIC_TERMS_URL: httpsUrlSchema,
});

type ReleaseSettings = z.infer<typeof releaseSettingsSchema>;

export function parseReleaseSettings(
  environment: Record<keyof ReleaseSettings, string | undefined>,
): ReleaseSettings {
  const result = releaseSettingsSchema.safeParse(environment);
  if (result.success) return result.data;
  throw new Error(`Invalid build environment:\n${z.prettifyError(result.error)}`);
}
