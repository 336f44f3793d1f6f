import Camera from 'lucide-react-native/icons/camera';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Avatar from '../../components/common/Avatar';
import Button from '../../components/common/Button';
import GradientPanel from '../../components/common/GradientPanel';
import { useDisclosure } from '../../hooks/useDisclosure';
import {
  useDeletePhoto,
  useProfile,
  useUploadPhoto,
} from '../../hooks/useProfile';
import { COLORS, SPACING } from '../../theme';
import PhotoSheet from './PhotoSheet';
import UploadProgress from './UploadProgress';

/** The name and title as they are typed, and the photo, which is saved as soon as it is chosen. */
export default function ProfilePreview({ form }) {
  const [name, title] = useWatch({
    control: form.control,
    name: ['name', 'title'],
  });
  const { photoUrl } = useProfile().data;
  const uploadPhoto = useUploadPhoto();
  const deletePhoto = useDeletePhoto();
  const photoSheet = useDisclosure();

  return (
    <GradientPanel style={styles.panel}>
      <Avatar
        name={name}
        photoUrl={uploadPhoto.isPending ? uploadPhoto.variables.uri : photoUrl}
        size={80}
        tint="teal"
      />
      <View style={styles.details}>
        <AppText variant="header" color={COLORS.textInverse} numberOfLines={2}>
          {name.trim() || 'Welcome!'}
        </AppText>
        <AppText variant="detail" color={COLORS.textInverse} numberOfLines={2}>
          {title.trim() || 'This is how customers will see you.'}
        </AppText>
        {uploadPhoto.isPending ? (
          <UploadProgress fraction={uploadPhoto.progress} />
        ) : (
          <Button
            isCompact
            label={photoUrl ? 'Change photo' : 'Add photo'}
            icon={Camera}
            variant="onPanel"
            isLoading={deletePhoto.isPending}
            onPress={photoSheet.open}
            style={styles.button}
          />
        )}
      </View>
      <PhotoSheet
        isOpen={photoSheet.isOpen}
        hasPhoto={photoUrl !== null}
        onPick={uploadPhoto.mutate}
        onRemove={deletePhoto.mutate}
        onClose={photoSheet.close}
      />
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
  },
  details: { flex: 1 },
  button: { alignSelf: 'flex-start', marginTop: SPACING.sm },
});
