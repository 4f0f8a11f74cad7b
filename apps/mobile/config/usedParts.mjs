// All that a bundle takes from these libraries. Metro keeps a library whole, so their imports are
// led here, and esbuild drops what these names do not reach. A build names any that is missing.
export { zodResolver } from '@hookform/resolvers/zod';
export { gcm } from '@noble/ciphers/aes.js';
export { equalBytes } from '@noble/ciphers/utils.js';
export { ed25519, x25519 } from '@noble/curves/ed25519.js';
export { hkdf } from '@noble/hashes/hkdf.js';
export { hmac } from '@noble/hashes/hmac.js';
export { sha256 } from '@noble/hashes/sha2.js';
export {
  bytesToHex,
  concatBytes,
  hexToBytes,
  randomBytes,
  utf8ToBytes,
} from '@noble/hashes/utils.js';
export {
  CommonActions,
  DefaultTheme,
  NavigationContainer,
  NavigationProvider,
  StackActions,
  StackRouter,
  TabRouter,
  createNavigationContainerRef,
  createNavigatorFactory,
  createScreenFactory,
  useIsFocused,
  useLinkBuilder,
  useLinkProps,
  useLocale,
  useNavigation,
  useNavigationBuilder,
  usePreventRemove,
  usePreventRemoveContext,
  useTheme,
} from '@react-navigation/native';
export { base64, utf8 } from '@scure/base';
export {
  focusManager,
  hashKey,
  keepPreviousData,
  QueryClient,
  QueryClientProvider,
  queryOptions,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
export {
  PersistQueryClientProvider,
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
export {
  BarDefaults,
  chartTypes,
  getHorizSectionVals,
  getPropsForAnimated2DWithGradient,
  getTopAndLeftForStripAndLabel,
  ruleTypes,
  useBarAndLineChartsWrapper,
  useBarChart,
  useRenderBars,
  yAxisSides,
} from 'gifted-charts-core';
export { createInstance } from 'i18next';
export { Controller, useController, useForm, useFormState, useWatch } from 'react-hook-form';
export { initReactI18next, useTranslation } from 'react-i18next';
export {
  array,
  boolean,
  coerce,
  discriminatedUnion,
  enum,
  int,
  iso,
  literal,
  looseObject,
  NEVER,
  number,
  object,
  strictObject,
  string,
  tuple,
  union,
  unknown,
} from 'zod';
