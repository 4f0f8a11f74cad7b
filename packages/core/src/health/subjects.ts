import { channelOf, defaultPhaseOf, type Phase } from '../meter';
import type { JudgedSite } from './judged-site';
import type { Figures, Topic, Verdict } from './observations';

/** The standing verdict on one topic, of one phase or of the site. */
export interface Subject {
  topic: Topic;
  phase?: Phase;
  verdict?: Verdict;
  /** When the verdict began to hold, and when it was last seen to. */
  since: number;
  at: number;
  /** Its last pass or change of wiring. A clamp finding starts here. */
  soundAt: number;
  figures?: Figures;
  /** The settings under which it was judged. */
  wiring?: string;
  /** When those changed while it was at fault. */
  curedAt?: number;
  /** They changed, and no reading has been judged under them yet. */
  isUnsent?: boolean;
  /** The owner says that this fault is none. That holds until the verdict changes. */
  isExcused?: boolean;
}

/** Which clamps feed a subject, and how they are set. Empty when all is as the factory left it. */
export function wiringOf({ topic, phase }: Pick<Subject, 'topic' | 'phase'>, site: JudgedSite) {
  const ofClamp = (clamp: 'grid' | 'solar', phase: Phase) => {
    const channel = channelOf(site.phaseOf, clamp, phase);
    const isMoved =
      channel !== channelOf(defaultPhaseOf(6), clamp, phase) || site.phaseOf[channel] !== phase;
    return `${isMoved ? `${clamp}${channel}${site.phaseOf[channel] ?? ''}` : ''}${site.invert[channel] ? `-${clamp}` : ''}`;
  };
  const position = site.gridClamps === 'load' ? 'load' : '';
  if (topic === 'position') return position;
  if (!phase) return '';
  if (topic === 'grid' || topic === 'solar') return ofClamp(topic, phase);
  return topic === 'surplus' ? ofClamp('grid', phase) + ofClamp('solar', phase) + position : '';
}
