/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function capitalize(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function getInitials(name) {
  return name
    .split(' ')
    .slice(0, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

export function formatStaffName(staffById, staffId) {
  return staffById.get(staffId)?.name ?? 'A colleague';
}

/** Lists the names of the `ids` that are in `documentsById`. */
export function formatNames(ids, documentsById) {
  return ids
    .map((id) => documentsById.get(id)?.name)
    .filter(Boolean)
    .join(', ');
}
