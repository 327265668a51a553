import type { IconName } from '../components/Icon/Icon';
import type { GoalType } from '../domain/goal';
import type { Tone } from '../styles/tones';

export const GOAL_TYPE_BADGES: Record<
  GoalType,
  { icon: IconName; tone: Tone }
> = {
  retirement: { icon: 'beach', tone: 'violet' },
  house: { icon: 'home-outline', tone: 'green' },
  fire: { icon: 'fire', tone: 'orange' },
  custom: { icon: 'star-outline', tone: 'cyan' },
};
