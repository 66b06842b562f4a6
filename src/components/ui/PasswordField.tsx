import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { SECRET_KEYBOARD_TYPE } from './Input';
import { TextField } from './TextField';
import type { TextFieldProps } from './TextField';

export function PasswordField(fieldProps: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      {...fieldProps}
      // A new input per mode, because Android keeps the input type flags of the last one.
      key={String(isVisible)}
      // An explicit false would clear Android's password keyboard flag.
      secureTextEntry={isVisible ? undefined : true}
      keyboardType={isVisible ? SECRET_KEYBOARD_TYPE : 'default'}
      accessory={
        <IconButton
          label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
          icon={isVisible ? EyeOff : Eye}
          size={20}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
