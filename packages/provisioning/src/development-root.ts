/** Signs simulated meters. Its private key is public knowledge, so no phone release trusts it. */
export const DEVELOPMENT_ROOT_PUBLIC_KEY =
  '780262a83640d2e0afe1e245676f1bc59fa935c7b78e09126ca011227cfc2550';
