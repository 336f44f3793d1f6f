import Briefcase from 'lucide-react-native/icons/briefcase';
import Phone from 'lucide-react-native/icons/phone';
import User from 'lucide-react-native/icons/user';
import Card from '../../components/common/Card';
import FormField from '../../components/common/FormField';
import Notice from '../../components/common/Notice';
import ScrollContent from '../../components/common/ScrollContent';
import SectionTitle from '../../components/common/SectionTitle';
import { INPUT_TYPES } from '../../components/forms/inputTypes';
import ProfilePreview from './ProfilePreview';
import { Facebook, Instagram, Linkedin } from './socialIcons';

const MAX_BIO_LENGTH = 500;

export default function ProfileForm({ form }) {
  return (
    <ScrollContent>
      <ProfilePreview form={form} />
      <Card>
        <FormField
          form={form}
          name="name"
          label="Your name"
          icon={User}
          nextField="title"
          autoComplete="name"
          {...INPUT_TYPES.name}
        />
        <FormField
          form={form}
          name="title"
          label="Job title"
          placeholder="e.g. Insurance advisor"
          icon={Briefcase}
          nextField="bio"
          autoComplete="organization-title"
        />
        <FormField
          multiline
          form={form}
          name="bio"
          label="About you"
          placeholder="What do you help customers with, and why do they trust you?"
          characterLimit={MAX_BIO_LENGTH}
        />
      </Card>
      <SectionTitle title="Ways to reach you (optional)" />
      <Card>
        <FormField
          form={form}
          name="publicPhone"
          label="Public phone number"
          hint="Adds a Call button to your page."
          icon={Phone}
          nextField="instagramUrl"
          autoComplete="tel"
          {...INPUT_TYPES.phone}
        />
        <FormField
          form={form}
          name="instagramUrl"
          label="Instagram"
          placeholder="@handle or profile link"
          icon={Instagram}
          nextField="facebookUrl"
          {...INPUT_TYPES.url}
        />
        <FormField
          form={form}
          name="facebookUrl"
          label="Facebook"
          placeholder="facebook.com/your.name"
          icon={Facebook}
          nextField="linkedinUrl"
          {...INPUT_TYPES.url}
        />
        <FormField
          form={form}
          name="linkedinUrl"
          label="LinkedIn"
          placeholder="linkedin.com/in/your-name"
          icon={Linkedin}
          {...INPUT_TYPES.url}
        />
      </Card>
      <Notice message="Everything here shows on your public page. Your sign-in e-mail address never does." />
    </ScrollContent>
  );
}
