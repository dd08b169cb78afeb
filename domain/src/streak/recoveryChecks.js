export const RECOVERY_FEELINGS = {
  fresh: { label: 'Fresh', advice: 'Save that energy for your next session.' },
  okay: { label: 'Okay', advice: 'A short walk and an early night will top you up.' },
  sore: { label: 'Sore', advice: 'Move gently, eat well and get an early night.' },
};
