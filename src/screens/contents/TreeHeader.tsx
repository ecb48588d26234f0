import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { SectionHeader } from '../../components/Headers';
import { moveFocus } from '../../components/platform/moveFocus';
import { GUTTER } from '../../components/theme/tokens';
import { useProgress, useScrollPlace } from '../../store';
import type { Law } from '../../utils/statute/entities';
import { ui } from '../../utils/wording/ui';
import { useOpen } from '../navigation/useOpen';
import { useResumptions } from '../useResumptions';
import { JumpField } from './JumpField';

interface TreeHeaderProps {
  law: Law;
  isAllExpanded: boolean;
  wasAllToggled: boolean;
  onToggleAll(): void;
}

/** The controls that scroll away above the tree. */
export function TreeHeader({
  law,
  isAllExpanded,
  wasAllToggled,
  onToggleAll,
}: TreeHeaderProps): ReactElement {
  const open = useOpen();
  const isFocused = useIsFocused();
  const resumptions = useResumptions(
    useProgress(law.id, isFocused),
    useScrollPlace(law.id, isFocused),
  );

  // Expanding all moves the tree to a new list, whose button takes over the focus.
  const toggler = useRef<View>(null);
  useEffect(() => {
    if (wasAllToggled && toggler.current) moveFocus(toggler.current);
  }, [wasAllToggled]);

  return (
    <>
      <JumpField law={law} onJump={open.reader} />
      {resumptions.length > 0 && (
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
          ref={toggler}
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
