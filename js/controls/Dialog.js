import {Modal, ScrollView, View} from 'react-native';
import {themedStyles} from '../Theme';
import {Button} from './Button';
import {Columns} from './Columns';
import {Heading} from './Heading';
import {Text} from './Text';

export function Dialog({question: {title, lines, confirm, decline, danger}, onAnswer}) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={() => onAnswer(null)}>
      <View style={styles.scrim}>
        {/* The buttons scroll with the text, so that large text cannot hide a sentence above them. */}
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <View style={styles.texts}>
            <Heading kind="title">{title}</Heading>
            {lines.map((line) => (
              <Text key={line}>{line}</Text>
            ))}
          </View>
          <Columns least={118}>
            {decline && <Button kind="outlined" title={decline} onPress={() => onAnswer(false)} />}
            <Button kind={danger ? 'danger' : 'filled'} title={confirm} onPress={() => onAnswer(true)} />
          </Columns>
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles(({colors}) => ({
  scrim: {flex: 1, alignItems: 'center', justifyContent: 'center', padding: 16, backgroundColor: colors.scrim},
  dialog: {
    width: '100%',
    maxWidth: 420,
    maxHeight: '85%',
    flexGrow: 0,
    borderRadius: 24,
    backgroundColor: colors.surface,
  },
  content: {padding: 20, gap: 20},
  texts: {gap: 10},
}));
