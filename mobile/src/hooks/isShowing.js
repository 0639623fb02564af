import { shallow } from 'zustand/shallow';

/** Whether that screen is on top with those params, as a new form or a reopened one. */
export const isShowing = (navigation, { screen, params }) => {
    const { name, params: { draft, ...current } = {} } = navigation.getCurrentRoute() ?? {};
    return name === screen && shallow(current, { ...params });
};
