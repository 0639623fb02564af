@font-face {
    font-family: 'Inter-Regular';
    src: url('../../mobile/assets/fonts/Inter-Regular.ttf');
}

@font-face {
    font-family: 'Inter-SemiBold';
    src: url('../../mobile/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
    font-family: 'Inter-Bold';
    src: url('../../mobile/assets/fonts/Inter-Bold.ttf');
}

@font-face {
    font-family: 'Inter-ExtraBold';
    src: url('../../mobile/assets/fonts/Inter-ExtraBold.ttf');
}

@font-face {
    font-family: 'MaterialDesignIcons';
    src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

:root {
    color-scheme: light dark;
}

body {
    display: flex;
    justify-content: center;
    align-items: center;
    gap: 48px;
    height: 100dvh;
    margin: 0;
    overflow: clip;
    background: light-dark(#ece9f2, #232128);
    font:
        14px/1.4 'Inter-Regular',
        sans-serif;
}

#phone {
    position: relative;
    display: flex;
    flex-direction: column;
    width: 100%;
    height: 100%;
    overflow: clip;
}

#panel {
    display: none;
}

/* On a window of a phone's own size the app stands alone. */
@media (min-width: 780px) {
    #phone {
        width: 390px;
        height: min(844px, 100dvh - 40px);
        border-radius: 28px;
        box-shadow: 0 0 0 8px #111;
    }
    #panel {
        display: block;
        width: 300px;
        max-height: 100dvh;
        overflow: auto;
    }
}

#panel h2 {
    margin: 20px 0 8px;
    font: 11px 'Inter-Bold';
    letter-spacing: 0.7px;
    text-transform: uppercase;
}

#panel p {
    margin: 4px 0;
    overflow-wrap: anywhere;
}

#panel label {
    display: flex;
    justify-content: space-between;
    margin: 6px 0;
}

#panel button {
    margin: 0 6px 6px 0;
    padding: 6px 10px;
    border: 1px solid light-dark(#ccc, #555);
    border-radius: 8px;
    background: Canvas;
    font: inherit;
    text-align: left;
    cursor: pointer;
}

#panel button.wide {
    width: 100%;
}

small {
    display: block;
}

.banner {
    position: absolute;
    inset: 8px 8px auto;
    padding: 12px 16px;
    border: 0;
    border-radius: 16px;
    background: Canvas;
    box-shadow: 0 4px 24px #0006;
    font: inherit;
    text-align: left;
    cursor: pointer;
}

.banner strong {
    display: block;
}

.picker {
    padding: 20px;
    border: 0;
    border-radius: 16px;
}

.picker form {
    display: flex;
    flex-direction: column;
    gap: 12px;
}

.picker :is(input, button) {
    min-height: 44px;
    font: inherit;
}
