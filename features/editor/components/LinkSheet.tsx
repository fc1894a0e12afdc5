import { useState, type ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { BottomSheet, SheetBody, type SheetVisibility } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { TextField } from '@/shared/components/TextField';
import { Spacing } from '@/shared/constants/layout';
import { isSafeLinkUrl, parseLinkUrl } from '@/shared/utils/linkUrl';
import { showErrorToast } from '@/shared/utils/toast';

interface LinkFormProps {
  currentUrl: string | null;
  /** Null removes the link. */
  onSubmit(url: string | null): void;
}

function openLink(url: string): void {
  Linking.openURL(url).catch(() => showErrorToast('No app on this phone can open this link.'));
}

function LinkForm({ currentUrl, onSubmit }: LinkFormProps): ReactElement {
  const [address, setAddress] = useState(currentUrl ?? '');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const url = parseLinkUrl(address);

  function submitAddress(): void {
    setWasSubmitted(true);
    if (url) onSubmit(url);
  }

  return (
    <SheetBody>
      <TextField
        label="Address"
        placeholder="example.com"
        value={address}
        error={
          wasSubmitted && !url ? 'Enter a web or email address, such as example.com.' : undefined
        }
        autoFocus={currentUrl === null}
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        enterKeyHint="done"
        onChangeText={setAddress}
        onSubmitEditing={submitAddress}
      />
      {currentUrl !== null && (
        <View style={styles.buttons}>
          {isSafeLinkUrl(currentUrl) && (
            <Button
              label="Open"
              icon="external-link"
              variant="tinted"
              style={styles.button}
              onPress={() => openLink(currentUrl)}
            />
          )}
          <Button
            label="Remove link"
            variant="secondary"
            style={styles.button}
            onPress={() => onSubmit(null)}
          />
        </View>
      )}
      <Button label="Save link" size="large" onPress={submitAddress} />
    </SheetBody>
  );
}

export function LinkSheet({
  isOpen,
  onClose,
  ...formProps
}: LinkFormProps & SheetVisibility): ReactElement {
  return (
    <BottomSheet title="Link" isOpen={isOpen} onClose={onClose}>
      <LinkForm {...formProps} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: Spacing.sm },
  button: { flex: 1 },
});
