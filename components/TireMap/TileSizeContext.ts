import { createContext } from "react";
import type { Size } from "./layout";

/** The size of every tile in the enclosing TireMap. */
export const TileSizeContext = createContext<Size>({ width: 75, height: 62 });
