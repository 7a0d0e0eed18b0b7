import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasConnection } from '../../hooks/useHasConnection';
import type { RidingBlock } from '../../hooks/useRidingBlock';
import { BlockFix } from '../account/BlockFix';
import { Notice } from '../ui/Notice';

interface MapNoticeProps {
  block: RidingBlock | undefined;
  /** Why the vehicles did not load. The map keeps trying by itself. */
  failure: string | undefined;
}

/** The one thing that most stands between the rider and a ride. */
export function MapNotice({ block, failure }: MapNoticeProps): ReactNode {
  const { t } = useTranslation();
  if (!useHasConnection()) {
    return (
      <Notice
        tone="warning"
        title={t('common.noConnectionLabel')}
        message={t('map.noConnectionHint')}
      />
    );
  }
  if (failure) return <Notice message={failure} />;
  if (!block) return null;
  const tone = block.kind === 'debt' || block.kind === 'rejected' ? 'danger' : 'warning';
  return (
    <BlockFix block={block}>
      {(action) => <Notice tone={tone} message={block.reason} action={action} />}
    </BlockFix>
  );
}
