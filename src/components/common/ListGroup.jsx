import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import Card from './Card';
import Divider from './Divider';
import SectionTitle from './SectionTitle';

/** A card of rows with dividers between them, under an optional title. */
export default function ListGroup({ title, children, ...cardProps }) {
  return (
    <View>
      {title && <SectionTitle title={title} />}
      <Card style={styles.card} {...cardProps}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider style={styles.divider} />}
            {child}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  divider: { marginHorizontal: spacing.lg },
});
