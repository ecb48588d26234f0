import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { SectionHeader } from '../../components/Headers';
import { GUTTER } from '../../components/theme/tokens';
import type { Article, Law } from '../../utils/statute/entities';
import { ui } from '../../utils/wording/ui';
import type { StackParams } from '../navigation/routes';
import { JumpField } from './JumpField';

interface TreeHeaderProps {
  law: Law;
  current?: Article;
  isAllExpanded: boolean;
  onOpen(page: StackParams['Reader']): void;
  onToggleAll(): void;
}

/** The controls that scroll away above the tree. */
export const TreeHeader = memo(function TreeHeader({
  law,
  current,
  isAllExpanded,
  onOpen,
  onToggleAll,
}: TreeHeaderProps): ReactElement {
  return (
    <>
      <View style={styles.controls}>
        <JumpField law={law} onJump={onOpen} />
        {current && (
          <Button
            look="soft"
            title={`${ui.library.continueReading} ${current.label}`}
            onPress={() => onOpen({ articleId: current.id })}
          />
        )}
      </View>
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
});

const styles = StyleSheet.create({
  controls: { gap: 12, paddingHorizontal: GUTTER, paddingTop: 4 },
});
