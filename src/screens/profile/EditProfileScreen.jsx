import Screen from '../../components/common/Screen';

export default function EditProfileScreen() {
  return <Screen title="EditProfile" />;
}
