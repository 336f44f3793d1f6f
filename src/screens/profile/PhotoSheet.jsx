import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import Sheet from '../../components/common/Sheet';
import { useAdapters } from '../../context/AdaptersContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useToast } from '../../hooks/useToast';
import { COLORS } from '../../theme';

const PICKER_MESSAGES = {
  camera_unavailable: "The camera isn't available. Choose a photo instead.",
  failed: "We couldn't open that photo. Try another one.",
};

export default function PhotoSheet({
  isOpen,
  hasPhoto,
  onPick,
  onRemove,
  onClose,
}) {
  const adapters = useAdapters();
  const showToast = useToast();
  const permissionSheet = useDisclosure();

  async function pickPhoto(source) {
    onClose();
    try {
      const photo = await adapters.photo.pickPhoto(source);
      if (photo) {
        onPick(photo);
      }
    } catch (error) {
      if (error.code === 'permission_denied') {
        permissionSheet.open();
      } else {
        showToast(PICKER_MESSAGES[error.code], { tone: 'error' });
      }
    }
  }

  function removePhoto() {
    onClose();
    onRemove();
  }

  function openPhoneSettings() {
    permissionSheet.close();
    adapters.linking.openSettings();
  }

  return (
    <>
      <Sheet isOpen={isOpen} title="Profile photo" onClose={onClose}>
        <RowGroup>
          <ListRow
            leading={<IconTile icon={Camera} />}
            title="Take a photo"
            onPress={() => pickPhoto('camera')}
          />
          <ListRow
            leading={<IconTile icon={Images} tint="blue" />}
            title="Choose from your photos"
            onPress={() => pickPhoto('library')}
          />
        </RowGroup>
        {hasPhoto && (
          <RowGroup>
            <ListRow
              leading={<IconTile icon={Trash} tint="red" />}
              title="Remove photo"
              titleColor={COLORS.danger}
              subtitle="Your page will show your initials."
              onPress={removePhoto}
            />
          </RowGroup>
        )}
      </Sheet>
      <ConfirmSheet
        isOpen={permissionSheet.isOpen}
        title="Saakh needs permission"
        message="To add a picture, allow the camera and photos in your phone's settings."
        confirmLabel="Open settings"
        variant="primary"
        onConfirm={openPhoneSettings}
        onClose={permissionSheet.close}
      />
    </>
  );
}
