export function isBannerShown({ active, activeFrom, activeTo }, today) {
  return active && activeFrom <= today && today <= activeTo;
}
