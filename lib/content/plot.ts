export const plotText = {
  zoomIn: '放大',
  zoomOut: '缩小',
  reset: '复位',
  left: '向左移动',
  right: '向右移动',
  up: '向上移动',
  down: '向下移动',
  pick: '选取图像中央的点',
  zoomed: (summary: string, from: string, to: string): string =>
    `${summary}（当前横轴从 ${from} 到 ${to}）`,
  astray: '这里没有图形，请缩小或复位',
  noWebGl: '无法绘制图像：浏览器没有启用 WebGL。请开启硬件加速或换一个浏览器，数值和结论不受影响。',
  noFonts: '图像所用的字体没有加载成功。',
  export: '导出图片',
  exportFailed: '图片导出失败，请重试。',
};
