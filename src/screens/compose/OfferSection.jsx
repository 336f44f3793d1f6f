import Gift from 'lucide-react-native/icons/gift';
import { useState } from 'react';
import Button from '../../components/common/Button';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import SelectionMark from '../../components/common/SelectionMark';
import Sheet from '../../components/common/Sheet';
import TextButton from '../../components/common/TextButton';
import OfferFields from '../../components/forms/OfferFields';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useOfferForm } from '../../hooks/useOfferForm';
import { useUpdatePayoutSettings } from '../../hooks/usePayoutSettings';
import { describeOffer, findOfferErrors } from '../../utils/offers';

function OfferForm({ offer, onSubmit }) {
  const isOnline = useIsOnline();
  const updateSettings = useUpdatePayoutSettings();
  const [isDefault, setIsDefault] = useState(false);
  const form = useOfferForm({
    offer,
    async onSubmit(editedOffer) {
      const errors = findOfferErrors(editedOffer);
      if (errors.length > 0) {
        errors.forEach(({ name, message }) => form.setError(name, { message }));
        return;
      }
      if (isDefault && isOnline) {
        await updateSettings.mutateAsync(editedOffer);
      }
      onSubmit(editedOffer);
    },
  });

  return (
    <>
      <OfferFields form={form} />
      {isOnline && (
        <RowGroup>
          <ListRow
            role="checkbox"
            aria-checked={isDefault}
            title="Use for future requests too"
            trailing={<SelectionMark isSelected={isDefault} />}
            onPress={() => setIsDefault(!isDefault)}
          />
        </RowGroup>
      )}
      <Button
        label="Use this offer"
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}

/** `offer` is undefined while the payout settings are unknown. The server then applies them. */
export default function OfferSection({ offer, onChange }) {
  const sheet = useDisclosure();

  function applyOffer(editedOffer) {
    onChange(editedOffer);
    sheet.close();
  }

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconTile icon={Gift} tint="green" />}
          title={offer ? describeOffer(offer) : 'Your usual reward'}
          subtitle="Your offer for this request"
          action={
            <TextButton
              label="Edit"
              accessibilityLabel="Edit offer"
              onPress={sheet.open}
            />
          }
        />
      </RowGroup>
      <Sheet title="Your offer" isOpen={sheet.isOpen} onClose={sheet.close}>
        <OfferForm offer={offer} onSubmit={applyOffer} />
      </Sheet>
    </>
  );
}
