import { MAX_COMPANION_ATTACHMENT_COUNT } from '@dayleaf/core/companion';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { IconButton } from '@/shared/components/IconButton';
import { MenuSheet } from '@/shared/components/MenuSheet';
import { showToast } from '@/shared/utils/toast';
import type { AttachmentPicker } from '../hooks/useAttachmentPicker';
import { usePermissions } from '../hooks/usePermissions';

interface AttachButtonProps {
  picker: AttachmentPicker;
  attachmentCount: number;
}

export function AttachButton({
  picker: { isPicking, pickAttachments },
  attachmentCount,
}: AttachButtonProps): ReactElement {
  const navigation = useNavigation();
  const { data: permissions } = usePermissions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  // A picked file is stored and uploaded at once, so the permission is checked before any picker.
  function openMenu(): void {
    if (!permissions?.readAttachments)
      showToast('Reading attachments is off, so no file can be added.', {
        label: 'Permissions',
        onPress: () => navigation.navigate('CompanionSettings'),
      });
    else if (attachmentCount >= MAX_COMPANION_ATTACHMENT_COUNT)
      showToast(`A message can have up to ${MAX_COMPANION_ATTACHMENT_COUNT} files.`);
    else setIsMenuOpen(true);
  }

  return (
    <>
      <IconButton
        icon="paperclip"
        label="Attach a photo or PDF"
        variant="plain"
        iconColor="textSecondary"
        isDisabled={isPicking || !permissions}
        onPress={openMenu}
      />
      <MenuSheet
        title="Attach a booking, bill or list"
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          {
            label: 'Choose from library',
            icon: 'image',
            onPress: () => pickAttachments('library'),
          },
          { label: 'Take a photo', icon: 'camera', onPress: () => pickAttachments('camera') },
          {
            label: 'Choose a PDF',
            description: 'Up to 10 MB',
            icon: 'file-text',
            onPress: () => pickAttachments('pdf'),
          },
        ]}
      />
    </>
  );
}
