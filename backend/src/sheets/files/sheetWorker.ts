import { parentPort, workerData } from "node:worker_threads";
import { convertHere } from "./background";

parentPort!.postMessage(await convertHere(workerData));
