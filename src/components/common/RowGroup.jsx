import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import Card from './Card';
import Divider from './Divider';

/** A card of a few rows, with dividers between them. */
export default function RowGroup({ children, style, ...viewProps }) {
  return (
    <Card style={[styles.group, style]} {...viewProps}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, padding: 0 },
});
