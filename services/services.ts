import { createExperiments, type Experiments } from './experiments';
import { createBanach, createPractice, type BanachService, type PracticeService } from './progress';
import type { Device } from './storage';

export interface Services {
  experiments: Experiments;
  banach: BanachService;
  practice: PracticeService;
}

export function createServices(device: Device): Services {
  return {
    experiments: createExperiments(device),
    banach: createBanach(device),
    practice: createPractice(device),
  };
}
