import type { LucideIcon } from 'lucide-react-native';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { BiometricType } from '../platform/Biometrics';

export const BIOMETRIC_ICONS: Record<BiometricType, LucideIcon> = {
  fingerprint: FingerprintPattern,
  face: ScanFace,
  generic: FingerprintPattern,
};
