import { accountRepository } from '../account/userRepository.js';
import { chatMessageRepository } from '../assistant/chatMessageRepository.js';
import { healthLinkRepository } from '../import/healthLinkRepository.js';
import { importManifestRepository, importRepository } from '../import/importRepository.js';
import { customFoodRepository } from '../nutrition/customFoodRepository.js';
import { customRecipeRepository } from '../nutrition/customRecipeRepository.js';
import { mealRepository } from '../nutrition/mealRepository.js';
import { shoppingCheckRepository } from '../nutrition/shoppingCheckRepository.js';
import { checkInRepository } from '../plan/checkInRepository.js';
import { weekRepository } from '../plan/weekRepository.js';
import { profileRepository } from '../profile/profileRepository.js';
import { runZonesRepository } from '../profile/runZonesRepository.js';
import { targetsRepository } from '../profile/targetsRepository.js';
import { weighInRepository } from '../profile/weighInRepository.js';
import { noticeRepository } from '../streak/noticeRepository.js';
import { recoveryCheckRepository } from '../streak/recoveryCheckRepository.js';
import { activityLogRepository, activityPlanRepository } from '../training/activityRepositories.js';
import { exercisePreferenceRepository } from '../training/exercisePreferenceRepository.js';
import { customExerciseRepository, routineRepository } from '../training/routineRepositories.js';
import { runLogRepository } from '../training/runLogRepository.js';
import { sessionRepository } from '../training/sessionRepository.js';
import { setLogRepository } from '../training/setLogRepository.js';

/** Each comes from `createRecordRepository`, except the read-only `accountRepository`. */
export const REPOSITORIES_BY_TYPE = {
  account: accountRepository,
  profile: profileRepository,
  targets: targetsRepository,
  runZones: runZonesRepository,
  weighIn: weighInRepository,
  week: weekRepository,
  checkIn: checkInRepository,
  session: sessionRepository,
  setLog: setLogRepository,
  runLog: runLogRepository,
  activityLog: activityLogRepository,
  activityPlan: activityPlanRepository,
  routine: routineRepository,
  customExercise: customExerciseRepository,
  exercisePreference: exercisePreferenceRepository,
  meal: mealRepository,
  customFood: customFoodRepository,
  customRecipe: customRecipeRepository,
  shoppingCheck: shoppingCheckRepository,
  chatMessage: chatMessageRepository,
  recoveryCheck: recoveryCheckRepository,
  notice: noticeRepository,
  import: importRepository,
  importManifest: importManifestRepository,
  healthLink: healthLinkRepository,
};
