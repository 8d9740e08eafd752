export const LEGAL_PAGE_STYLES = `
:root {
  color-scheme: light dark;
  --page: #FFFFFF; --panel: #F5F7FB; --outline: #E3E8F0;
  --text: #14181F; --muted: #545D6C; --action: #1A5CD0;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #0F131A; --panel: #1A202B; --outline: #2A3240;
    --text: #EDF0F5; --muted: #A4ADBC; --action: #86B2FF;
  }
}
body {
  max-width: 42rem; margin: 0 auto; padding: 0 24px 32px;
  background: var(--page); color: var(--text); overflow-wrap: anywhere;
  font: 1rem/1.6 Inter, system-ui, sans-serif;
}
header {
  display: flex; align-items: center; justify-content: space-between;
  padding: 8px 0; border-bottom: 1px solid var(--outline);
}
header strong { font-size: 1.25rem; letter-spacing: -0.02em; color: var(--action); }
h1 { margin: 32px 0 4px; font-size: 1.75rem; line-height: 1.3; letter-spacing: -0.02em; }
h2 { margin: 0 0 8px; font-size: 1.125rem; line-height: 1.4; }
p { margin: 0 0 12px; }
section { margin-top: 32px; }
a { display: inline-flex; align-items: center; min-height: 48px; color: var(--action); font-weight: 500; }
nav { display: flex; flex-wrap: wrap; column-gap: 24px; margin-top: 24px; }
.revision { color: var(--muted); font-size: 0.875rem; }
.contact { padding: 16px 16px 4px; border: 1px solid var(--outline); border-radius: 14px; background: var(--panel); }
.contact p { margin: 0; }
`;
