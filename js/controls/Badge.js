import {memo} from 'react';
import {themedStyles} from '../Theme';
import {wording} from '../Wording';
import {Text} from './Text';

const tones = {expired: 'danger', soon: 'soon', needsDate: 'onTint', tinted: 'onTint'};

export const Badge = memo(function Pill({kind, title = wording.badges[kind], style}) {
  const styles = useStyles();
  const tone = tones[kind] ?? 'text';
  return (
    <Text kind="badge" tone={tone} style={[styles.badge, styles[tone], style]}>
      {title}
    </Text>
  );
});

const useStyles = themedStyles(({colors}) => ({
  badge: {paddingHorizontal: 7, paddingVertical: 3, borderRadius: 11, overflow: 'hidden'},
  text: {backgroundColor: colors.quiet},
  soon: {backgroundColor: colors.soonFill},
  danger: {backgroundColor: colors.dangerFill},
  onTint: {backgroundColor: colors.tint},
}));
