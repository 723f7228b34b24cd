/** The editor's tabs. Each value is the last part of its address. */
export const PARTS = [
  { value: 'design', label: 'Design', icon: 'palette' },
  { value: 'pages', label: 'Pages', icon: 'article' },
  { value: 'news', label: 'News', icon: 'campaign' },
  { value: 'files', label: 'Documents', icon: 'folder' },
  { value: 'contacts', label: 'Contacts', icon: 'call' },
  { value: 'members', label: 'Members', icon: 'groups' },
] as const;

export type Part = (typeof PARTS)[number]['value'];
