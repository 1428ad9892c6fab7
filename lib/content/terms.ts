/**
 * A title may break before and after each of these, and nowhere else in a run of Chinese. A name
 * of more than five characters may be wider than a line, so it is listed by halves.
 */
export const TERMS = `
  魏尔斯 特拉斯 狄利克雷 谢尔宾斯基 豪斯多夫 切比雪夫 利普希茨 叶戈罗夫 沃尔泰拉 塔斯基 扎列茨基
  康托尔 康托尔集 胖康托尔集 维塔利集 勒贝格 黎曼可积 黎曼不可积 勒贝格可积 选择公理 经典条件 定理
  收敛 一致收敛 近一致收敛 逐点收敛 依测度收敛 几乎处处 处处 极限 级数 优级数 调和级数 序列
  连续 连续性 一致连续 一致连续性 绝对连续 有界变差 可导 可积 可测 可测集 可数 稠密 无处稠密 单调
  函数 函数列 函数值 原函数 导函数 幂函数 幂函数列 指数函数 特征函数 导数 偏导数 差商 积分 振荡 无穷 无穷大 有限
  区间 开区间 半开区间 闭区间 测度 零测集 维数 盒维数 体积 面积 轨道 极点 端点 端点集 采样点 方格
  属于 等于 介于 之间 为什么 什么 能不能 推不出 决定不了 恰好 一个 同一个 一条 一列 两个 两种 所有 全部
  满测度 对角线 开集 超差集 绝对值 字母 旋转 转不动 球面 步长 意义 证明 图形 这棵树 实验 分到了 等到 挖掉 放大 低估
  但 却 并不
`
  .trim()
  .split(/\s+/);
