@import '../fonts.css';
@import './controls.css';

:root {
  --primary: #006ec2;
  --primary-text: #005a9e;
  --primary-tint: #e0effb;
  --secondary-text: #5e5e5e;
  --neutral: #f1f2f3;
  --outline: #8b8d97;
}

body {
  margin: 0;
  background: #d9dde3;
  color: #2e2929;
  font: 14px Nunito-Regular;
}

main {
  display: grid;
  grid-template-columns: 360px auto 360px;
  place-content: safe center;
  align-items: center;
  gap: 40px;
  height: 100vh;
}

aside {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  box-sizing: border-box;
  max-height: 100vh;
  padding: 16px 0;
  overflow-y: auto;
  scrollbar-width: thin;
}

section {
  display: flex;
  flex-direction: column;
  gap: 6px;
  padding: 12px 16px;
  border-radius: 16px;
  background: white;
}

h1 {
  margin: 0 4px;
  font: 22px Poppins-SemiBold;
}

h2 {
  display: flex;
  align-items: center;
  gap: 8px;
  margin: 0 0 2px;
  font: 15px Poppins-SemiBold;

  .icon {
    color: var(--primary);
  }

  small {
    margin-left: auto;
  }
}

small,
p {
  margin: 0;
  color: var(--secondary-text);
  font: 12px Nunito-Regular;
}

p {
  white-space: pre-line;
}

[role='alert'] {
  color: #b42318;
}

code {
  padding: 2px 8px;
  border-radius: 8px;
  background: var(--primary-tint);
  color: var(--primary-text);
  font: 15px Poppins-SemiBold;
  letter-spacing: 1px;
  user-select: all;
}

summary {
  cursor: pointer;

  span,
  small {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

.phone-frame {
  border: 8px solid #14181f;
  border-radius: 36px;
  background: #14181f;
  filter: drop-shadow(0 12px 20px rgb(20 24 31 / 30%));

  iframe {
    display: block;
    border: 0;
    clip-path: inset(0 round 30px);
    transform-origin: top left;
  }
}
