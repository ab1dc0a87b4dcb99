/* Printed pages keep the light colors. */
@media screen and (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark;

    --primary: #60a5fa;
    --primary-strong: #93c5fd;
    --primary-tint: #172554;
    --page: #0b1220;
    --surface: #151e30;
    --inset: #111a2b;
    --muted: #1e293b;
    --border: #273449;
    --button-border: #475569;
    --field-border: #64748b;
    --control-off: #64748b;
    --text: #f1f5f9;
    --text-secondary: #cbd5e1;
    --text-subtle: #94a3b8;
    --pending: #fcd34d;
    --pending-tint: #422006;
    --error: #fca5a5;
    --error-tint: #450a0a;
    --success: #86efac;
    --success-tint: #052e16;
    --snackbar: #334155;
  }
}
