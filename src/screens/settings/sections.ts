import type { ComponentType } from 'react';
import type { IconName } from '../../components/Icon';
import { strings } from '../../constants/strings';
import { AboutSection } from './AboutSection';
import { DisplaySection } from './DisplaySection';
import { LockSection } from './LockSection';
import { PageSection } from './PageSection';
import { PinSection } from './PinSection';
import { ProSection } from './ProSection';
import { RemoteApiSection } from './RemoteApiSection';
import { SiteDataSection } from './SiteDataSection';
import { WakeSection } from './WakeSection';

/** Also the section's key in `strings`. */
export type SectionId =
  | 'page'
  | 'display'
  | 'wake'
  | 'lock'
  | 'api'
  | 'pin'
  | 'pro'
  | 'siteData'
  | 'about';

export interface Section {
  id: SectionId;
  icon: IconName;
  needsPro?: boolean;
  Content: ComponentType;
}

export const SECTIONS: Section[] = [
  { id: 'page', icon: 'web', Content: PageSection },
  { id: 'display', icon: 'brightness-6', Content: DisplaySection },
  { id: 'wake', icon: 'motion-sensor', Content: WakeSection },
  { id: 'lock', icon: 'lock-outline', needsPro: true, Content: LockSection },
  { id: 'api', icon: 'api', needsPro: true, Content: RemoteApiSection },
  { id: 'pin', icon: 'dialpad', needsPro: true, Content: PinSection },
  { id: 'pro', icon: 'star-four-points-outline', Content: ProSection },
  { id: 'siteData', icon: 'trash-can-outline', Content: SiteDataSection },
  { id: 'about', icon: 'information-outline', Content: AboutSection },
];

export function getSectionTitle(section: Section): string {
  return strings[section.id].title;
}
