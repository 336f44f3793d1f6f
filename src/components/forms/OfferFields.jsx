import Gift from 'lucide-react-native/icons/gift';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useController } from 'react-hook-form';
import { parseRupees } from '../../utils/currency';
import FormField from '../common/FormField';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SelectionMark from '../common/SelectionMark';
import { INPUT_TYPES } from './inputTypes';

const MODES = [
  {
    value: 'on_referral',
    title: 'On referral',
    subtitle: 'Pay when they name a lead',
    icon: UserPlus,
    tint: 'amber',
  },
  {
    value: 'on_sale',
    title: 'On sale',
    subtitle: 'Pay when the lead buys',
    icon: ShoppingBag,
    tint: 'blue',
  },
  {
    value: 'hybrid',
    title: 'Both',
    subtitle: 'Some now, more if they buy',
    icon: Gift,
    tint: 'green',
  },
];

const AMOUNT_FIELD_PROPS = {
  ...INPUT_TYPES.number,
  icon: IndianRupee,
  placeholder: '0',
  rules: {
    validate: text =>
      text.trim() === '' ||
      parseRupees(text) !== null ||
      'Enter an amount in rupees, like 500 or 2,000.',
  },
};

/** The fields of a useOfferForm `form`. */
export default function OfferFields({ form }) {
  const { field: mode } = useController({
    control: form.control,
    name: 'mode',
  });

  return (
    <>
      <RowGroup role="radiogroup" aria-label="When you pay">
        {MODES.map(({ value, title, subtitle, icon, tint }) => (
          <ListRow
            key={value}
            role="radio"
            aria-checked={mode.value === value}
            leading={<IconTile icon={icon} tint={tint} />}
            title={title}
            subtitle={subtitle}
            trailing={<SelectionMark isSelected={mode.value === value} />}
            onPress={() => mode.onChange(value)}
          />
        ))}
      </RowGroup>
      {mode.value !== 'on_sale' && (
        <FormField
          form={form}
          name="referralAmount"
          label="Amount for a referral"
          nextField={mode.value === 'hybrid' ? 'saleAmount' : undefined}
          {...AMOUNT_FIELD_PROPS}
        />
      )}
      {mode.value !== 'on_referral' && (
        <FormField
          form={form}
          name="saleAmount"
          label="Amount for a sale"
          {...AMOUNT_FIELD_PROPS}
        />
      )}
    </>
  );
}
