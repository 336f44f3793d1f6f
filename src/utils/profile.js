/** "Solar consultant · Suryoday" */
export function formatHeadline({ title, companyName }) {
  return [title, companyName].filter(Boolean).join(' · ');
}

/** "saakh.example/reps/priya" */
export function formatPublicUrl(publicUrl) {
  return publicUrl.replace(/^https?:\/\//, '');
}
