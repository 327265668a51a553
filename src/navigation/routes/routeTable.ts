import type { ParamListBase } from '@react-navigation/native';
import type { ComponentType } from 'react';

/** `card` is pushed onto the stack. `sheet` rises over the current screen. */
export type Presentation = 'card' | 'sheet';

export type RouteTable<ParamList extends ParamListBase> = {
  [Name in keyof ParamList]: {
    component: ComponentType<{ route: { params: ParamList[Name] } }>;
    presentation: Presentation;
  };
};
