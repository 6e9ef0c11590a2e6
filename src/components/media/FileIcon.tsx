import type { LucideIcon } from 'lucide-react-native';
import File from 'lucide-react-native/icons/file';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Headphones from 'lucide-react-native/icons/headphones';
import Image from 'lucide-react-native/icons/image';
import Play from 'lucide-react-native/icons/play';
import Presentation from 'lucide-react-native/icons/presentation';
import type { ReactElement } from 'react';
import { IconTile } from '../IconTile';

const ICONS: [RegExp, LucideIcon][] = [
  [/^video\//, Play],
  [/^audio\//, Headphones],
  [/spreadsheet|excel|csv/, FileSpreadsheet],
  [/presentation|powerpoint/, Presentation],
  [/pdf|word|text|rtf|djvu|epub|fictionbook/, FileText],
  [/^image\//, Image],
  [/zip|rar|7z|tar/, FileArchive],
];

export function getFileIcon(contentType: string): LucideIcon {
  return ICONS.find(([pattern]) => pattern.test(contentType))?.[1] ?? File;
}

export interface FileIconProps {
  contentType: string;
}

export function FileIcon({ contentType }: FileIconProps): ReactElement {
  return <IconTile icon={getFileIcon(contentType)} />;
}
