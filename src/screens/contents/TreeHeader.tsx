import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { SectionHeader } from '../../components/Headers';
import { useTheme } from '../../components/theme/Theme';
import { GUTTER } from '../../components/theme/tokens';
import type { Law } from '../../utils/statute/entities';
import { ui } from '../../utils/wording/ui';
import { useOpen } from '../navigation/useOpen';
import { useResumptions } from '../useResumptions';
import { JumpField } from './JumpField';

interface TreeHeaderProps {
  law: Law;
  isAllExpanded: boolean;
  onToggleAll(): void;
}

/** The controls that scroll away above the tree. */
export function TreeHeader({
  law,
  isAllExpanded,
  onToggleAll,
}: TreeHeaderProps): ReactElement {
  const open = useOpen();
  const resumptions = useResumptions(law.id);
  // With two panes the other one offers them.
  const { panes } = useTheme();

  return (
    <>
      <JumpField law={law} onJump={open.reader} />
      {!panes && resumptions.length > 0 && (
        <View style={styles.resumptions}>
          {resumptions.map(({ title, article, resume }) => (
            <Button
              key={title}
              look="soft"
              variant="small"
              title={ui.contents.resumeAt(title, article.number)}
              label={`${title} ${article.label}`}
              onPress={resume}
              style={styles.resumption}
            />
          ))}
        </View>
      )}
      <SectionHeader title={ui.contents.heading}>
        <Button
          look="plain"
          title={
            isAllExpanded ? ui.contents.collapseAll : ui.contents.expandAll
          }
          onPress={onToggleAll}
        />
      </SectionHeader>
    </>
  );
}

const styles = StyleSheet.create({
  resumptions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 12,
  },
  resumption: { flexGrow: 1, paddingHorizontal: 8 },
});
