import { useState, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from '../../../controls/Button';
import type { Attachment } from '../../../model/attachment';
import { formatCount } from '../../../text/formatNumber';

// The editor is not virtualized, and each mounted attachment accesses its file.
const COLLAPSED_COUNT = 4;

interface AttachmentListProps {
  /** Oldest first. */
  attachments: Attachment[];
  noun: string;
  renderAttachment(attachment: Attachment, index: number): ReactElement;
  style?: StyleProp<ViewStyle>;
}

/** Renders the newest attachments, and the earlier ones on request. */
export function AttachmentList({
  attachments,
  noun,
  renderAttachment,
  style,
}: AttachmentListProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const items = attachments.map(renderAttachment);
  const visibleItems = isExpanded ? items : items.slice(-COLLAPSED_COUNT);
  return (
    <>
      {visibleItems.length < items.length && (
        <Button
          label={`Show all ${formatCount(items.length, noun)}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <View style={style}>{visibleItems}</View>
    </>
  );
}
