import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Star from 'lucide-react-native/icons/star';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';

export default function CompanyBenefits() {
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={BadgeCheck} tint="blue" />}
        title="Their name on your page"
        subtitle="Prospects see who you work for."
      />
      <ListRow
        leading={<IconTile icon={Star} tint="amber" />}
        title="Reviews for them too"
        subtitle="Customers who endorse you are invited to review the company."
      />
    </RowGroup>
  );
}
